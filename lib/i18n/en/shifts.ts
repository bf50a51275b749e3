export const texts = {};

export const errors = {};
