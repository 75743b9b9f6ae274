import { icon } from './markup';

export const searchBar = `
  <div id="search" role="search">
    <div class="search-row">
      <label for="query">Search the manual</label>
      <span id="count" role="status"></span>
    </div>
    <div class="search-row">
      <div class="field">
        <input id="query" type="search" placeholder="A word or an alert" enterkeyhint="search"
          autocomplete="off" autocorrect="off" autocapitalize="off" spellcheck="false">
        <button type="button" id="clear" aria-label="Clear search" hidden>${icon('close')}</button>
      </div>
      <button type="button" class="step" id="previous" aria-label="Previous match" disabled>${icon('up')}</button>
      <button type="button" class="step" id="next" aria-label="Next match" disabled>${icon('down')}</button>
    </div>
  </div>`;
