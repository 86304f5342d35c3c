module.exports = { ...require('../../jest.node.config'), testTimeout: 120_000 };
