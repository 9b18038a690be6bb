import {
	applyDecorators,
	type CanActivate,
	type ExecutionContext,
	Injectable,
	UseGuards,
} from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import type { AuthenticatedRequest } from "../auth/auth.decorators";
import { normalizeEmail } from "../validation/text";
import { getClientNetwork } from "./client-network";
import { RateLimitService } from "./rate-limit.service";
import { RATE_LIMIT_RULES, type RateLimitName } from "./rate-limit-rules";

const RateLimitNames = Reflector.createDecorator<RateLimitName[]>();

/** The subject whose allowance of the limit `name` a call uses. */
export function getLimitSubject(
	name: RateLimitName,
	request: AuthenticatedRequest,
): string {
	const email: unknown = request.body?.email;
	const subjects = {
		user: request.user?.id,
		address: getClientNetwork(request.ip ?? ""),
		email: typeof email === "string" ? normalizeEmail(email) : "",
	};
	return RATE_LIMIT_RULES[name].per.map((part) => subjects[part]).join(" ");
}

/** Runs after the global guard, and before an upload's body is read. */
@Injectable()
class RateLimitGuard implements CanActivate {
	constructor(
		private readonly reflector: Reflector,
		private readonly rateLimitService: RateLimitService,
	) {}

	async canActivate(context: ExecutionContext): Promise<boolean> {
		const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
		for (const name of this.reflector.get(
			RateLimitNames,
			context.getHandler(),
		)) {
			await this.rateLimitService.consumeLimit(
				name,
				getLimitSubject(name, request),
			);
		}
		return true;
	}
}

/** Applies the limits in order. A refused call does not count in later ones. */
export function RateLimit(...names: RateLimitName[]): MethodDecorator {
	return applyDecorators(RateLimitNames(names), UseGuards(RateLimitGuard));
}
