import { NodePgDatabase } from "drizzle-orm/node-postgres";

/** The injection token and type of the Drizzle client. */
export abstract class Database extends NodePgDatabase {}

export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];

/** For a query that may run inside or outside a transaction. */
export type Executor = Database | Transaction;
