import { Body, Controller, Get, Patch } from "@nestjs/common";
import { type AuthenticatedUser, CurrentUser } from "../auth/auth.decorators";
import { IdParam } from "../validation/id-param.decorator";
import { UpdateUserDto } from "./models/update-user.dto";
import { ProfileResponse, UserResponse } from "./models/user.response";
import { UserService } from "./user.service";

@Controller("users")
export class UserController {
	constructor(private readonly userService: UserService) {}

	@Get("me")
	getUser(@CurrentUser() user: AuthenticatedUser): Promise<UserResponse> {
		return this.userService.getUser(user.id);
	}

	@Patch("me")
	updateUser(
		@CurrentUser() user: AuthenticatedUser,
		@Body() dto: UpdateUserDto,
	): Promise<UserResponse> {
		return this.userService.updateUser(user.id, dto);
	}

	@Get(":id")
	getProfile(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
	): Promise<ProfileResponse> {
		return this.userService.getProfile(user.id, id);
	}
}
