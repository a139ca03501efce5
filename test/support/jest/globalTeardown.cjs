module.exports = function tearDownTestRun() {
  return globalThis.dropTemplateDatabase();
};
