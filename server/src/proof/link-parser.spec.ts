import { parseLink } from "./link-parser";

it.each([
	["https://www.tiktok.com/@tess/video/7301", "tiktok", "post", "tess"],
	[
		"https://www.tiktok.com/@tess.moves/photo/7301",
		"tiktok",
		"post",
		"tess.moves",
	],
	["https://vm.tiktok.com/ZMabc/", "tiktok", "short_link", null],
	["https://vt.tiktok.com/ZMabc", "tiktok", "short_link", null],
	["https://www.tiktok.com/t/ZMabc/", "tiktok", "short_link", null],
	["https://www.instagram.com/p/C1a_b-/", "instagram", "post", null],
	["https://www.instagram.com/reel/C1a/", "instagram", "post", null],
	["https://www.instagram.com/reels/C1a/", "instagram", "post", null],
	["https://www.instagram.com/tv/C1a/", "instagram", "post", null],
	["https://www.instagram.com/tess/reel/C1a/", "instagram", "post", "tess"],
	[
		"https://www.instagram.com/share/reel/BAx1",
		"instagram",
		"short_link",
		null,
	],
	["https://www.instagram.com/share/BAx1", "instagram", "short_link", null],
	["https://www.youtube.com/watch?v=dQw4", "youtube", "post", null],
	["https://youtu.be/dQw4", "youtube", "post", null],
	["https://youtube.com/shorts/dQw4", "youtube", "post", null],
	["https://youtube.com/live/dQw4", "youtube", "post", null],
	["https://www.facebook.com/reel/1024", "facebook", "post", null],
	["https://www.facebook.com/watch/?v=1024", "facebook", "post", null],
	["https://www.facebook.com/tess/videos/1024/", "facebook", "post", "tess"],
	["https://www.facebook.com/555/videos/1024/", "facebook", "post", null],
	["https://fb.watch/aB1/", "facebook", "short_link", null],
	["https://www.facebook.com/share/r/aB1/", "facebook", "short_link", null],
	["https://x.com/tess/status/17", "x", "post", "tess"],
	["https://twitter.com/tess/status/17", "x", "post", "tess"],
	["https://x.com/i/status/17", "x", "post", null],
	["https://t.co/aB1", "x", "short_link", null],
])("reads %s as a %s %s by %s", (url, platform, kind, handle) => {
	expect(parseLink(url)).toMatchObject({ platform, kind, handle });
});

it.each([
	"https://www.tiktok.com/@tess",
	"https://www.tiktok.com/music/night-ferry-73",
	"https://www.tiktok.com/tag/dance",
	"https://www.tiktok.com/",
	"https://www.instagram.com/tess/",
	"https://www.instagram.com/reels/audio/123/",
	"https://www.youtube.com/@tess",
	"https://www.youtube.com/channel/UC123",
	"https://www.youtube.com/watch",
	"https://www.facebook.com/tess",
	"https://www.facebook.com/profile.php?id=4",
	"https://x.com/tess",
	"https://twitter.com/tess/",
])("reads %s as not a post", (url) => {
	expect(parseLink(url).kind).toBe("not_a_post");
});

it.each([
	["https://www.twitch.tv/videos/1", "twitch.tv"],
	["https://tiktok.com.example.com/@tess/video/1", "tiktok.com.example.com"],
	["https://example.com/tiktok.com/@tess/video/1", "example.com"],
	["https://www.facebook.com/story.php?story_fbid=1&id=2", "facebook.com"],
])("reads %s as another link on %s", (url, host) => {
	expect(parseLink(url)).toMatchObject({
		kind: "other",
		platform: "other",
		host,
	});
});

it.each([
	[
		"https://www.tiktok.com/@tess/video/73?_r=1&_t=8&is_from_webapp=1",
		"https://m.tiktok.com/@renamed/video/73/",
	],
	["https://vm.tiktok.com/ZMabc/", "https://www.tiktok.com/t/ZMabc"],
	[
		"https://www.instagram.com/p/C1a/?igsh=MT",
		"https://instagram.com/tess/reel/C1a",
	],
	[
		"https://youtu.be/dQw4?si=x",
		"https://m.youtube.com/watch?utm_source=a&v=dQw4",
	],
	["https://youtube.com/shorts/dQw4", "https://YOUTUBE.com/live/dQw4"],
	[
		"https://www.facebook.com/reel/1024?mibextid=x",
		"https://m.facebook.com/watch/?v=1024",
	],
	[
		"https://mobile.twitter.com/tess/status/17?s=20",
		"https://x.com/tess/status/17",
	],
	["https://www.vimeo.com/5/?utm_medium=a#t=3", "https://vimeo.com/5"],
])("matches %s with %s", (first, second) => {
	expect(parseLink(first).postHash).toBe(parseLink(second).postHash);
});

it.each([
	["https://youtu.be/dQw4", "https://youtu.be/DQW4"],
	[
		"https://x.com/a/status/9007199254740993",
		"https://x.com/a/status/9007199254740992",
	],
	["https://x.com/a/status/17", "https://www.facebook.com/reel/17"],
	["https://t.co/17", "https://x.com/a/status/17"],
	["https://example.com/watch?id=1", "https://example.com/watch?id=2"],
])("tells %s from %s", (first, second) => {
	expect(parseLink(first).postHash).not.toBe(parseLink(second).postHash);
});
