import { NotFoundException, Param, ParseUUIDPipe } from "@nestjs/common";

const uuidPipe = new ParseUUIDPipe({
	exceptionFactory: () => new NotFoundException("The ID is not a UUID"),
});
const lowerCasePipe = { transform: (id: string) => id.toLowerCase() };

/** A UUID in the path. A malformed one names no record, so it is a 404. */
export function IdParam(name = "id"): ParameterDecorator {
	return Param(name, uuidPipe, lowerCasePipe);
}
