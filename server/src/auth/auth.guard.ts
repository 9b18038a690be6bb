import {
	type CanActivate,
	type ExecutionContext,
	Injectable,
} from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { type AuthenticatedRequest, RouteAccess } from "./auth.decorators";
import { WrongRoleException } from "./auth.exceptions";
import { SessionService } from "./session.service";

@Injectable()
export class AuthGuard implements CanActivate {
	constructor(
		private readonly reflector: Reflector,
		private readonly sessionService: SessionService,
	) {}

	async canActivate(context: ExecutionContext): Promise<boolean> {
		const access = this.reflector.getAllAndOverride(RouteAccess, [
			context.getHandler(),
			context.getClass(),
		]);
		// A socket authenticates once, in its first frame.
		if (access === "public" || context.getType() !== "http") {
			return true;
		}
		const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
		const token = request.headers.authorization?.match(/^Bearer (.+)/i)?.[1];
		const user = await this.sessionService.authenticate(token ?? "");
		if (access && !access.includes(user.role)) {
			throw new WrongRoleException(user.role, access);
		}
		request.user = user;
		return true;
	}
}
