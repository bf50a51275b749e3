import { registerRootComponent } from "expo";

import { ControlPage } from "./ControlPage";
import { PhonePage } from "./PhonePage";
import "./preview.css";

const MAX_PHONE_WIDTH = 700;

// The control page shows this same bundle in a phone-sized iframe, which keeps modals inside it.
registerRootComponent(window.innerWidth > MAX_PHONE_WIDTH ? ControlPage : PhonePage);
