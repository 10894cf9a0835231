// Node can require() an ES module and Jest cannot, so Node loads the packages that need it.
const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);

for (const name of ['@fastify/static', 'uuid']) jest.doMock(name, () => nodeRequire(name));
