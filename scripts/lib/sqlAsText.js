/** Migrations are bundled as text, since a phone has no folder to read them from. */
const asModule = (sql) => `module.exports = ${JSON.stringify(sql)};`;

/** For Jest. */
exports.process = (sql) => ({ code: asModule(sql) });
exports.asModule = asModule;
