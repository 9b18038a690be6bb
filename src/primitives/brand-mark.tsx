import Svg, { Path } from "react-native-svg";

/** The path of assets/mark.svg. */
const MARK_PATH =
	"M4.5 84C2.8 84 2.2 81.9 3.6 81C18 71.5 26 59 26 42A26 26 0 0 1 78 42V46A38 38 0 0 1 40 84ZM55.2 39a4.8 4.8 0 1 0 9.6 0a4.8 4.8 0 1 0-9.6 0ZM81.5 34.6Q81.5 31.2 84.4 32.9L97 40.3Q99.9 42 97 43.7L84.4 51.1Q81.5 52.8 81.5 49.4Z";

export function BrandMark({ color, size }: { color: string; size: number }) {
	return (
		<Svg width={size} height={size} viewBox="0 0 100 100">
			<Path d={MARK_PATH} fill={color} fillRule="evenodd" />
		</Svg>
	);
}
