DROP INDEX "users_name_search_index";--> statement-breakpoint
CREATE INDEX "blocks_list_index" ON "blocks" USING btree ("blocker_id","created_at","blocked_id");--> statement-breakpoint
CREATE INDEX "users_name_search_index" ON "users" USING gin (to_search_text(' ' || "full_name") gin_trgm_ops,to_search_symbols(to_search_text(' ' || "full_name")));