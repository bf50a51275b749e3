import { formatCoordinates, parseCoordinates } from "@/lib/coordinates";

test.each([
  "54.6872, 25.2797",
  "54.6872,25.2797",
  " 54.6872\u00A0\t25.2797\n",
  "54,6872, 25,2797",
  "54,6872 25,2797",
  "54,6872; 25,2797",
  "54,6872,25,2797",
  "(54.6872, 25.2797)",
  "54.68720° N, 25.27970° E",
  `54°41'13.92"N 25°16'46.92"E`,
])("reads %j", (text) => {
  expect(formatCoordinates(parseCoordinates(text)!)).toBe("54.6872, 25.2797");
});

test.each(["-33.5, -70.6", "−33,5 −70,6", "33.5 s, 70.6 w"])("reads %j as south-west", (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: -33.5, lng: -70.6 });
});

test.each(["", "54.6872", "54,68", "91, 25", "54, 181", "1e1, 2", "Vilnius", "1.5, 2.5, 3.5"])(
  "refuses %j",
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
