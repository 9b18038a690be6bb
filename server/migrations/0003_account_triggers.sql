-- A plain UPDATE of users.status is a whole suspension: every check reads the
-- status, and this trigger records the time and tells the instances.
CREATE FUNCTION record_user_status() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	IF NEW.status = 'suspended' THEN
		NEW.suspended_at := now();
		PERFORM pg_notify('user_suspended', NEW.id::text);
	ELSE
		NEW.suspended_at := NULL;
	END IF;
	RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER users_record_status BEFORE UPDATE OF status ON users
FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION record_user_status();
--> statement-breakpoint
-- However a session ends, the instances close its sockets.
CREATE FUNCTION announce_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM pg_notify('session_ended', OLD.id::text);
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER sessions_announce_end AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION announce_session_end();
