module.exports = async function setUpTestRun() {
  const { default: createTemplateDatabase } = await import('../templateDatabase.ts');
  globalThis.dropTemplateDatabase = await createTemplateDatabase();
};
