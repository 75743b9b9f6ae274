import fonts from './fonts.json';

const COLOR_NAMES = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'primaryContainer',
  'pending',
  'pendingContainer',
  'pendingOutline',
  'error',
  'errorContainer',
  'surface',
  'onPrimary',
  'surfaceVariant',
  'surfaceDisabled',
  'outlineVariant',
  'outline',
  'ripple',
  'leaf',
  'tassel',
  'background',
] as const;

export type ManualColor = (typeof COLOR_NAMES)[number];
export type ManualColors = Record<ManualColor, string>;

const page = `
  @font-face { font-family: Barlow; font-weight: 500; src: url(${fonts.regular}) format('woff2'); }
  @font-face { font-family: Barlow; font-weight: 700; src: url(${fonts.bold}) format('woff2'); }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  [hidden] { display: none !important; }
  /* No background: the app's field shows between the cards. */
  html { -webkit-text-size-adjust: 100%; -webkit-tap-highlight-color: transparent; }
  body { color: var(--onSurface); font: 500 18px/1.4 Barlow, sans-serif; overflow-wrap: break-word; }
  main, .search-row { max-width: 680px; margin: 0 auto; padding: 0 8px; }
  main { padding-bottom: 80px; }
  button, input { border: 0; background: none; color: inherit; font: inherit; }
  button { cursor: pointer; touch-action: manipulation; }
  button:enabled:active { background-image: linear-gradient(var(--ripple), var(--ripple)); }
  :focus-visible { outline: 2px solid var(--primary); outline-offset: 1px; }
  h2:focus, h3:focus { outline: none; }
  .unseen { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
  .icon { flex: none; width: 24px; height: 24px; vertical-align: middle; fill: none;
    stroke: currentColor; stroke-width: 2.4; stroke-linecap: round; stroke-linejoin: round; }
  .card { margin-top: 8px; padding: 16px; border-radius: 10px; background: var(--surface);
    box-shadow: 0 1px 4px var(--ripple); }
  .number { flex: none; display: grid; place-items: center; width: 44px; height: 44px;
    border-radius: 8px; background: var(--primaryContainer); color: var(--primary); font-size: 21px; font-weight: 700; }`;

const search = `
  #search { position: sticky; top: 0; z-index: 1; padding: 6px 0 8px; background: var(--surface);
    box-shadow: 0 1px 4px var(--ripple); }
  .search-row { display: flex; justify-content: space-between; gap: 8px; }
  label, #count { padding: 0 2px 4px; font-size: 16px; line-height: 1.25; white-space: nowrap; }
  #count { font-weight: 700; font-variant-numeric: tabular-nums; }
  .field { position: relative; flex: 1; }
  #query { width: 100%; height: 56px; padding: 0 48px 0 12px; border: 1px solid var(--outline);
    border-radius: 8px; background: var(--surfaceVariant); outline-offset: -1px; -webkit-appearance: none; }
  #query:placeholder-shown { padding-right: 0; }
  #query::placeholder { color: var(--onSurfaceVariant); }
  #query::-webkit-search-cancel-button, #query::-webkit-search-decoration { display: none; }
  #clear { position: absolute; top: 0; right: 0; width: 48px; height: 56px; border-radius: 8px; }
  .step { flex: none; width: 56px; border-radius: 8px; background-color: var(--primary); color: var(--onPrimary); }
  .step:disabled { background-color: var(--surfaceDisabled); color: var(--outline); }
  mark { background: var(--background); color: var(--onSurface); }
  mark.current { background: var(--primary); color: var(--onPrimary); }`;

const contents = `
  #contents { padding: 14px 0 0; overflow: hidden; }
  #contents h2 { padding: 0 16px 10px; }
  #contents li { list-style: none; border-top: 1px solid var(--outlineVariant); }
  #contents button { display: flex; align-items: center; gap: 12px; width: 100%; min-height: 64px;
    padding: 8px 12px 8px 16px; line-height: 1.25; text-align: left; outline-offset: -3px; }
  .entry { flex: 1; min-width: 0; }
  .entry small { display: block; color: var(--onSurfaceVariant); font-size: 15px; }
  #back { position: fixed; right: 12px; bottom: 12px; display: flex; align-items: center; gap: 8px;
    min-height: 56px; padding: 0 16px; border: 1px solid var(--outline); border-radius: 10px;
    background-color: var(--surface); box-shadow: 0 3px 10px 2px var(--ripple); font-weight: 700; }`;

const chapters = `
  section header { display: flex; align-items: center; gap: 12px; margin-bottom: 14px; }
  h2 { min-width: 0; font-size: 23px; line-height: 1.2; }
  h3 { margin-top: 22px; font-size: 19px; line-height: 1.25; }
  p, section li { margin-top: 8px; }
  header + h3 { margin-top: 0; }
  h3 + p { margin-top: 4px; }
  ul { padding-left: 22px; }
  li::marker { color: var(--primary); }
  .steps { list-style: none; counter-reset: step; }
  .steps li { position: relative; margin-top: 12px; padding-left: 2.1em; counter-increment: step; }
  .steps li::before { content: counter(step); position: absolute; left: 0; width: 1.65em;
    border-radius: 50%; background: var(--onSurface); color: var(--onPrimary); font-size: 16px;
    font-weight: 700; line-height: 1.65; text-align: center; }
  .panel { margin-top: 10px; padding: 12px; border-radius: 8px; }
  .panel h3 { margin-top: 0; }
  .also { color: var(--onSurfaceVariant); }
  .panel + p, .steps + p { margin-top: 14px; }
  .plain { background: var(--surfaceVariant); }
  .pending { background: var(--pendingContainer); }
  .pending h3 { color: var(--pending); }
  .alarm { background: var(--errorContainer); }
  .alarm h3 { color: var(--error); }
  dl { margin: 10px 0 -6px; }
  dl div { display: flex; justify-content: space-between; gap: 12px; padding: 6px 0;
    border-top: 1px solid var(--outlineVariant); }
  dt { color: var(--onSurfaceVariant); }
  dd { font-weight: 700; text-align: right; }
  figure { margin: 14px 0; padding: 12px 6px; border-radius: 8px; background: var(--surfaceVariant); }
  figure svg { display: block; width: 100%; max-width: 380px; margin: 0 auto; fill: none;
    stroke-linecap: round; stroke-linejoin: round; font-weight: 700; text-anchor: middle; }
  figcaption { margin: 8px 6px 0; color: var(--onSurfaceVariant); font-size: 17px; text-align: center; }`;

export function styleSheet(colors: ManualColors): string {
  const variables = COLOR_NAMES.map((name) => `--${name}: ${colors[name]};`).join(' ');
  return `:root { ${variables} } ${page} ${search} ${contents} ${chapters}`;
}
