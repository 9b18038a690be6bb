import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import cover1 from "../../../assets/welcome/cover-1.webp";
import cover2 from "../../../assets/welcome/cover-2.webp";
import cover3 from "../../../assets/welcome/cover-3.webp";
import cover4 from "../../../assets/welcome/cover-4.webp";
import cover5 from "../../../assets/welcome/cover-5.webp";
import cover6 from "../../../assets/welcome/cover-6.webp";
import cover7 from "../../../assets/welcome/cover-7.webp";
import cover8 from "../../../assets/welcome/cover-8.webp";
import cover9 from "../../../assets/welcome/cover-9.webp";

const covers = {
	cover1,
	cover2,
	cover3,
	cover4,
	cover5,
	cover6,
	cover7,
	cover8,
	cover9,
};
const GAP = 10;

/** A tilted grid of covers that fills the space above the text and fades into it. */
export function CoverCollage() {
	const { colors, radius } = useUnistyles().theme;
	const size = Math.round(useWindowDimensions().width * 0.42);
	const coverStyle = { width: size, height: size, borderRadius: radius.card };
	const transparent = `${colors.background}00`;
	return (
		<View aria-hidden style={styles.collage}>
			<View style={styles.grid(size * 3 + GAP * 2)}>
				{Object.entries(covers).map(([name, source]) => (
					<Image key={name} source={source} style={coverStyle} />
				))}
			</View>
			<LinearGradient
				colors={[
					`${colors.background}b3`,
					transparent,
					transparent,
					colors.background,
				]}
				locations={[0, 0.22, 0.55, 0.97]}
				style={{ flex: 1 }}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	collage: { flexGrow: 1, minHeight: 180, overflow: "hidden" },
	grid: (width: number) => ({
		position: "absolute",
		top: -36,
		width,
		alignSelf: "center",
		flexDirection: "row",
		flexWrap: "wrap",
		gap: GAP,
		transform: [{ rotate: "-9deg" }],
	}),
});
