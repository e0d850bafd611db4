// Tells dependency-cruiser what `@/` means in the app.
module.exports = { resolve: { alias: { '@': require('node:path').join(__dirname, '../apps/mobile') } } };
