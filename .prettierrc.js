module.exports = {
  printWidth: 90,
  singleQuote: true,
};
