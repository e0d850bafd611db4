// npm runs this for `npm pack` and for an install from a git URL. A developer's own `pnpm install` needs no build.
const { npm_config_user_agent: tool = '', npm_command: command } = process.env;
if (!tool.startsWith('pnpm/') || command === 'pack') await import('./build.mjs');
