// Draws the app icon, the splash and the in-app mark from assets/mark.svg.
import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { ASSETS_DIR } from "./paths.js";

const mark = fs.readFileSync(path.join(ASSETS_DIR, "mark.svg"), "utf8");
const picture = (svg, size) => sharp(Buffer.from(svg)).resize(size, size);

const PICTURES = {
  // The stores round the corners themselves, and Apple refuses transparency.
  "icon.png": picture(mark.replace(/ rx="\d+"/, ""), 1024).removeAlpha(),
  // Android supplies the ground, and crops to the middle two thirds.
  "adaptive-icon.png": picture(
    mark.replace(/<rect id="ground".*/, "").replace("0 0 1024 1024", "-288 -288 1600 1600"),
    1024,
  ),
  "splash.png": picture(mark, 1024),
  "mark.png": picture(mark, 288),
};

for (const [name, image] of Object.entries(PICTURES)) await image.png().toFile(path.join(ASSETS_DIR, name));
