CREATE VIEW admin.request_summaries AS
SELECT request.id AS request_id, request.status, request.is_open, request.amount_cents,
	song.id AS song_id, song.title AS song_title,
	owner.id AS owner_id, owner.full_name AS owner_name, owner.email AS owner_email,
	influencer.id AS influencer_id, influencer.full_name AS influencer_name, influencer.email AS influencer_email,
	request.is_open AND 'suspended' IN (owner.status, influencer.status) AS is_frozen,
	request.overdue_at, request.disputed_at, request.updated_at
FROM requests request
JOIN songs song ON song.id = request.song_id
JOIN users owner ON owner.id = request.owner_id
JOIN users influencer ON influencer.id = request.influencer_id;
--> statement-breakpoint
CREATE VIEW admin.open_reports AS
SELECT report.id AS report_id, report.created_at, report.category, report.description,
	reporter.id AS reporter_id, reporter.full_name AS reporter_name, reporter.email AS reporter_email,
	report.related_id, related.type AS related_type, related.summary AS related_summary
FROM issue_reports report
JOIN users reporter ON reporter.id = report.user_id
LEFT JOIN LATERAL (
	SELECT 'song' AS type, format('%s by %s', title, artist) AS summary
	FROM songs WHERE id = report.related_id
	UNION ALL
	SELECT 'user', format('%s <%s> (%s, %s)', full_name, email, role, status)
	FROM users WHERE id = report.related_id
	UNION ALL
	SELECT 'request', format('%s: %s and %s, %s cents, %s', song_title, owner_name, influencer_name, amount_cents, status)
	FROM admin.request_summaries WHERE request_id = report.related_id
	UNION ALL
	SELECT 'conversation', format('%s <%s> and %s <%s>', owner.full_name, owner.email, influencer.full_name, influencer.email)
	FROM conversations conversation
	JOIN users owner ON owner.id = conversation.owner_id
	JOIN users influencer ON influencer.id = conversation.influencer_id
	WHERE conversation.id = report.related_id
) related ON true
WHERE report.status = 'open';
--> statement-breakpoint
CREATE VIEW admin.unpaid_requests AS
SELECT summary.*, request.payment_failure_reason, request.approved_at,
	payment.provider_intent_id, payment.charged_at, payment.cancellation_requested_at
FROM admin.request_summaries summary
JOIN requests request ON request.id = summary.request_id
LEFT JOIN payments payment ON payment.request_id = request.id
WHERE request.status IN ('approved', 'payment_failed');
--> statement-breakpoint
CREATE VIEW admin.failed_payments AS
SELECT * FROM admin.unpaid_requests WHERE status = 'payment_failed' AND charged_at IS NULL;
--> statement-breakpoint
CREATE VIEW admin.incomplete_payments AS
SELECT *, CASE WHEN charged_at IS NULL THEN 'no_outcome' ELSE 'charge_without_transfer' END AS problem
FROM admin.unpaid_requests
WHERE charged_at IS NOT NULL OR (status = 'approved' AND updated_at < now() - interval '15 minutes');
--> statement-breakpoint
CREATE VIEW admin.owners_with_overdue_payments AS
SELECT owner_id, owner_name, owner_email, count(*)::integer AS request_count,
	sum(amount_cents) AS amount_cents, min(overdue_at) AS overdue_at, array_agg(request_id) AS request_ids
FROM admin.failed_payments
WHERE overdue_at IS NOT NULL
GROUP BY owner_id, owner_name, owner_email;
--> statement-breakpoint
CREATE VIEW admin.frozen_requests AS
SELECT * FROM admin.request_summaries WHERE is_frozen;
--> statement-breakpoint
CREATE VIEW admin.overdue_deliveries AS
SELECT * FROM admin.request_summaries WHERE status = 'accepted' AND overdue_at IS NOT NULL;
--> statement-breakpoint
CREATE VIEW admin.overdue_proofs AS
SELECT summary.*, request.content_requirements, proof.links, proof.note
FROM admin.request_summaries summary
JOIN requests request ON request.id = summary.request_id
JOIN proofs proof ON proof.request_id = request.id AND proof.number = request.proof_count
WHERE request.status = 'proof_submitted' AND request.overdue_at IS NOT NULL;
--> statement-breakpoint
CREATE VIEW admin.disputes AS
SELECT summary.*, request.content_requirements, proof.links, request.decline_reason,
	report.id AS report_id, report.description
FROM admin.request_summaries summary
JOIN requests request ON request.id = summary.request_id
JOIN proofs proof ON proof.request_id = request.id AND proof.number = request.proof_count
LEFT JOIN LATERAL (
	SELECT id, description FROM issue_reports
	WHERE user_id = request.influencer_id AND related_id = request.id AND created_at >= request.disputed_at
	ORDER BY created_at LIMIT 1
) report ON true
WHERE request.is_open AND request.status = 'declined' AND request.disputed_at IS NOT NULL;
--> statement-breakpoint
CREATE VIEW admin.inconsistent_songs AS
SELECT song.id AS song_id, song.title,
	song.committed_cents, expected.committed_cents AS expected_committed_cents,
	song.paid_cents, expected.paid_cents AS expected_paid_cents
FROM songs song
CROSS JOIN LATERAL (
	SELECT
		coalesce(sum(amount_cents) FILTER (WHERE status IN ('accepted', 'proof_submitted', 'approved', 'payment_failed')), 0) AS committed_cents,
		coalesce(sum(amount_cents) FILTER (WHERE status = 'paid'), 0) AS paid_cents
	FROM requests WHERE song_id = song.id
) expected
WHERE (song.committed_cents, song.paid_cents) <> (expected.committed_cents, expected.paid_cents);
--> statement-breakpoint
-- Each function returns the ID of its audit entry. An exception undoes the whole call.
CREATE FUNCTION admin.record_action(action text, record_id uuid, reason text, outcome text DEFAULT 'done')
RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE
	audit_id bigint;
BEGIN
	IF coalesce(reason, '') !~ '\S' THEN
		RAISE EXCEPTION 'reason is required for action=%', action;
	END IF;
	INSERT INTO admin.audit_log (action, record_id, reason, outcome)
	VALUES (action, record_id, reason, outcome)
	RETURNING id INTO audit_id;
	RETURN audit_id;
END $$;
--> statement-breakpoint
-- Requests change only in the server's transition path, so a job carries the action out.
CREATE FUNCTION admin.enqueue_action(action text, record_id uuid, reason text)
RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE
	audit_id bigint;
BEGIN
	UPDATE admin.audit_log entry SET outcome = 'superseded'
	WHERE entry.record_id = enqueue_action.record_id AND entry.outcome = 'queued';
	audit_id := admin.record_action(action, record_id, reason, 'queued');
	PERFORM graphile_worker.add_job('run_admin_action', json_build_object('auditId', audit_id));
	RETURN audit_id;
END $$;
--> statement-breakpoint
CREATE FUNCTION admin.suspend_user(user_id uuid, reason text)
RETURNS bigint LANGUAGE plpgsql AS $$
BEGIN
	UPDATE users SET status = 'suspended' WHERE id = user_id AND status = 'active' AND deleted_at IS NULL;
	IF NOT FOUND THEN
		RAISE EXCEPTION 'No active user with user_id=%', user_id;
	END IF;
	RETURN admin.record_action('suspend_user', user_id, reason);
END $$;
--> statement-breakpoint
CREATE FUNCTION admin.reinstate_user(user_id uuid, reason text)
RETURNS bigint LANGUAGE plpgsql AS $$
BEGIN
	UPDATE users SET status = 'active' WHERE id = user_id AND status = 'suspended';
	IF NOT FOUND THEN
		RAISE EXCEPTION 'No suspended user with user_id=%', user_id;
	END IF;
	RETURN admin.record_action('reinstate_user', user_id, reason);
END $$;
--> statement-breakpoint
CREATE FUNCTION admin.close_report(report_id uuid, reason text)
RETURNS bigint LANGUAGE plpgsql AS $$
BEGIN
	UPDATE issue_reports SET status = 'closed' WHERE id = report_id AND status = 'open';
	IF NOT FOUND THEN
		RAISE EXCEPTION 'No open report with report_id=%', report_id;
	END IF;
	RETURN admin.record_action('close_report', report_id, reason);
END $$;
--> statement-breakpoint
CREATE FUNCTION admin.remove_song(song_id uuid, reason text)
RETURNS bigint LANGUAGE plpgsql AS $$
BEGIN
	IF NOT EXISTS (SELECT FROM songs WHERE id = song_id AND deleted_at IS NULL) THEN
		RAISE EXCEPTION 'No undeleted song with song_id=%', song_id;
	END IF;
	RETURN admin.enqueue_action('remove_song', song_id, reason);
END $$;
--> statement-breakpoint
CREATE FUNCTION admin.resolve_request(request_id uuid, decision text, reason text)
RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE
	request admin.request_summaries;
BEGIN
	IF decision IS NULL OR decision NOT IN ('pay', 'cancel') THEN
		RAISE EXCEPTION 'decision=% must be pay or cancel', decision;
	END IF;
	SELECT * INTO request FROM admin.request_summaries summary
	WHERE summary.request_id = resolve_request.request_id AND summary.is_open;
	IF NOT FOUND THEN
		RAISE EXCEPTION 'No open request with request_id=%', request_id;
	END IF;
	IF NOT request.is_frozen AND request.disputed_at IS NULL AND request.overdue_at IS NULL
		AND request.status NOT IN ('approved', 'payment_failed') THEN
		RAISE EXCEPTION 'request_id=% is not disputed, frozen, overdue or awaiting payment', request_id;
	END IF;
	IF decision = 'pay' AND request.status = 'offered' THEN
		RAISE EXCEPTION 'request_id=% was never accepted, so it cannot be paid', request_id;
	END IF;
	RETURN admin.enqueue_action(decision || '_request', request_id, reason);
END $$;
