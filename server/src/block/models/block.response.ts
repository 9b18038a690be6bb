import { PageOf } from "../../pagination/page";
import { UserSummaryResponse } from "../../user/models/user.response";

export class BlockedUserPageResponse extends PageOf(UserSummaryResponse) {}
