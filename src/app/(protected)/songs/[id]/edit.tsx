export { EditSongPage as default } from "~/pages/edit-song";
