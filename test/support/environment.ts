// Imported first by every test entry point, so that tests use other ports and data than `npm run dev`.
process.env.HATCHPORT_PORT_OFFSET = process.env.HATCHPORT_TEST_PORT_OFFSET ?? "2100";
// Assertions rely on the phrasebook's output, also on a machine that has the translation models.
process.env.HATCHPORT_TRANSLATOR ??= "phrasebook";
