import auth from "./en/auth.json";
import common from "./en/common.json";
import countries from "./en/countries.json";
import dashboard from "./en/dashboard.json";
import errors from "./en/errors.json";
import fieldErrors from "./en/field-errors.json";
import messages from "./en/messages.json";
import notifications from "./en/notifications.json";
import paymentSetup from "./en/payment-setup.json";
import player from "./en/player.json";
import profile from "./en/profile.json";
import requests from "./en/requests.json";
import safety from "./en/safety.json";
import songs from "./en/songs.json";

export const english = {
	auth,
	common,
	countries,
	dashboard,
	errors,
	fieldErrors,
	messages,
	notifications,
	paymentSetup,
	player,
	profile,
	requests,
	safety,
	songs,
};
