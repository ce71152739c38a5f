/** Adds the value to the list that a Map holds for this key. */
export const addTo = (lists, key, value) => lists.get(key)?.push(value) ?? lists.set(key, [value]);

/** The list without the value if it has it, or else with it. */
export const toggled = (list, value) => (list.includes(value) ? list.filter((one) => one !== value) : [...list, value]);

/** Numbers the values that many rows share. At each one's number, `values` holds it and `facts` what `describe` said. */
export class Numbering {
  constructor(describe = (value) => value) {
    this.describe = describe;
    this.numbers = new Map();
    this.values = [];
    this.facts = [];
  }

  numberOf(value) {
    return this.numbers.get(value) ?? this.add(value);
  }

  add(value) {
    const number = this.values.push(value) - 1;
    this.facts.push(this.describe(value));
    this.numbers.set(value, number);
    return number;
  }
}
