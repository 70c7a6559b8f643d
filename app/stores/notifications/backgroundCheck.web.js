// A closed tab runs nothing, so the first download leaves that code out.
export {};
