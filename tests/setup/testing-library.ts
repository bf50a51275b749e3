import { configure } from "@testing-library/react-native";

// findBy and waitFor return as soon as they match; the limit only matters on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });
