export { SongDetailPage as default } from "~/pages/song-detail";
