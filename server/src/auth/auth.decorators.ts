import { applyDecorators, createParamDecorator } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { ApiSecurity } from "@nestjs/swagger";
import type { Request } from "express";
import type { UserRole } from "../user/user.table";

export type AuthenticatedUser = {
	id: string;
	role: UserRole;
	sessionId: string;
};

export type AuthenticatedRequest = Request & { user?: AuthenticatedUser };

export const RouteAccess = Reflector.createDecorator<"public" | UserRole[]>();

/** Opts a route out of the global guard. */
export function Public() {
	return applyDecorators(RouteAccess("public"), ApiSecurity({}));
}

export function Roles(...roles: UserRole[]) {
	return RouteAccess(roles);
}

export const CurrentUser = createParamDecorator(
	(_data: unknown, context) =>
		context.switchToHttp().getRequest<AuthenticatedRequest>().user,
);
