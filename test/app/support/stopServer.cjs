module.exports = () => global.testServer?.close();
