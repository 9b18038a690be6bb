export { UploadSongPage as default } from "~/pages/upload-song";
