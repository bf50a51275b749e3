export const texts = {
  limits: "{{min}} to {{max}} °C",
  belowZero: "{{label}}: below zero",
};

export const errors = {};
