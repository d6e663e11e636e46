export { openSqliteFile as openDatabase } from "./openSqliteFile";
