export const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox'];

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** A control's name may go on with a count or its value. */
export const startingWith = (name) => new RegExp(`^${escaped(name)}(,|\\s|$)`);
