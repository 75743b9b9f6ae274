/** Props that take a view out of reach of screen readers and keyboards. */
export const unreachable = { 'aria-hidden': true, inert: true };
