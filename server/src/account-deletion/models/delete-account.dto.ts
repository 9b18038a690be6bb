import { IsPassword } from "../../auth/models/credential.decorators";

export class DeleteAccountDto {
	@IsPassword()
	password: string;
}
