export { MySongsPage as default } from "~/pages/my-songs";
