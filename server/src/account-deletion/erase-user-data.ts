import {
	and,
	eq,
	inArray,
	isNotNull,
	or,
	type SQL,
	type SQLWrapper,
	sql,
} from "drizzle-orm";
import { auditLog } from "../admin/audit-log.table";
import { resetCodes, sessions } from "../auth/session.table";
import { blocks } from "../block/block.table";
import { conversationMembers } from "../chat/chat.table";
import { deleteConversations } from "../chat/delete-conversations";
import type { Transaction } from "../database/database";
import { licenses } from "../license/license.table";
import { deleteMedia } from "../media/delete-media";
import { media } from "../media/media.table";
import { notifications } from "../notification/notification.table";
import { paymentAccounts } from "../payment/account/payment-account.table";
import { proofPosts, proofs } from "../proof/proof.table";
import { issueReports } from "../report/report.table";
import { requestEvents, requests } from "../request/request.table";
import { songs } from "../song/song.table";
import { socialAccounts, type User, users } from "../user/user.table";

const DELETED_USER_NAME = "Deleted user";

export function isRequestOf(userId: string): SQL {
	return sql`(${requests.ownerId} = ${userId} or ${requests.influencerId} = ${userId})`;
}

/** A table that holds a user's text or personal data needs a line here. */
export async function eraseUserData(
	transaction: Transaction,
	user: User,
	now: Date,
) {
	await eraseSongs(transaction, user);
	await eraseRequests(transaction, user);
	await eraseLicenses(transaction, user);
	await eraseAuditReasons(transaction, user);
	await eraseReports(transaction, user);
	// After the redactions, which find their texts through the conversations.
	await deleteConversations(transaction, user.id);
	for (const table of [
		sessions,
		resetCodes,
		socialAccounts,
		paymentAccounts,
		notifications,
	]) {
		await transaction.delete(table).where(eq(table.userId, user.id));
	}
	await transaction
		.delete(blocks)
		.where(or(eq(blocks.blockerId, user.id), eq(blocks.blockedId, user.id)));
	await transaction
		.update(users)
		.set({
			fullName: DELETED_USER_NAME,
			email: "",
			mobile: "",
			passwordHash: "",
			bio: null,
			photoId: null,
			paymentAccountId: null,
			paymentStatus: "none",
			deletedAt: now,
		})
		.where(eq(users.id, user.id));
	await deleteMedia(transaction, eq(media.userId, user.id));
}

async function eraseSongs(transaction: Transaction, user: User) {
	await transaction
		.update(songs)
		.set({
			// The title stays for the other party's history. The artist is often the user.
			title: redactUser(songs.title, user),
			artist: DELETED_USER_NAME,
			coverBlurhash: null,
			coverColors: [],
			contentRequirements: removeOwnerText(songs.contentRequirements),
		})
		.where(eq(songs.ownerId, user.id));
}

/** Both parties' notes go, because either can name the user. */
async function eraseRequests(transaction: Transaction, user: User) {
	const isInfluencer = user.role === "influencer";
	const requestIds = transaction
		.select({ id: requests.id })
		.from(requests)
		.where(isRequestOf(user.id));
	await transaction
		.update(requests)
		.set({
			note: null,
			declineReason: null,
			contentRequirements: isInfluencer
				? undefined
				: removeOwnerText(requests.contentRequirements),
		})
		.where(isRequestOf(user.id));
	await transaction
		.update(requestEvents)
		.set({ declineReason: null })
		.where(
			and(
				inArray(requestEvents.requestId, requestIds),
				isNotNull(requestEvents.declineReason),
			),
		);
	await transaction
		.update(proofs)
		.set({ note: null, links: isInfluencer ? [] : undefined })
		.where(inArray(proofs.requestId, requestIds));
	if (isInfluencer) {
		await transaction
			.delete(proofPosts)
			.where(inArray(proofPosts.requestId, requestIds));
	}
}

async function eraseLicenses(transaction: Transaction, user: User) {
	const names =
		user.role === "owner"
			? { ownerName: DELETED_USER_NAME, songArtist: DELETED_USER_NAME }
			: { influencerName: DELETED_USER_NAME };
	await transaction
		.update(licenses)
		.set({ ...names, songTitle: redactUser(licenses.songTitle, user) })
		.from(requests)
		.where(and(eq(requests.id, licenses.requestId), isRequestOf(user.id)));
}

async function eraseAuditReasons(transaction: Transaction, user: User) {
	const relatedIds = selectRelatedIds(user);
	const reportIds = sql`(
		select id from ${issueReports} where user_id in ${relatedIds} or related_id in ${relatedIds}
	)`;
	await transaction
		.update(auditLog)
		.set({ reason: redactUser(auditLog.reason, user) })
		.where(
			sql`${auditLog.recordId} in ${relatedIds} or ${auditLog.recordId} in ${reportIds}`,
		);
}

async function eraseReports(transaction: Transaction, user: User) {
	await transaction
		.delete(issueReports)
		.where(eq(issueReports.userId, user.id));
	const relatedIds = selectRelatedIds(user);
	const isAboutUser = sql`(${issueReports.relatedId} in ${relatedIds} or ${issueReports.userId} in ${relatedIds})`;
	await transaction
		.update(issueReports)
		.set({ description: redactUser(issueReports.description, user) })
		.where(isAboutUser);
}

/** Limits redaction to texts about the user, so that a name such as "the" alters no others. */
function selectRelatedIds(user: User): SQL {
	return sql`(
		select ${user.id}::uuid
		union all select id from ${songs} where owner_id = ${user.id}
		union all select unnest(array[id, owner_id, influencer_id]) from ${requests} where ${isRequestOf(user.id)}
		union all select unnest(array[conversation_id, participant_id]) from ${conversationMembers} where user_id = ${user.id}
	)`;
}

function removeOwnerText(contentRequirements: SQLWrapper): SQL {
	return sql`${contentRequirements} || '{"brief": null, "soundUrl": null}'`;
}

/** Replaces the user's name, email and number where they stand as whole words. */
function redactUser(text: SQLWrapper, { email, mobile, fullName }: User): SQL {
	const alternatives = [email, mobile, fullName].map((value) =>
		value.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"),
	);
	const pattern = `(?<![a-z0-9])(${alternatives.join("|")})(?![a-z0-9])`;
	return sql`regexp_replace(${text}, ${pattern}, ${DELETED_USER_NAME}, 'gi')`;
}
