// Imported one by one: the package's index would add every icon to the bundle.
import apple from "lucide-react-native/icons/apple";
import arrowLeft from "lucide-react-native/icons/arrow-left";
import arrowUpDown from "lucide-react-native/icons/arrow-up-down";
import bean from "lucide-react-native/icons/bean";
import beef from "lucide-react-native/icons/beef";
import bookOpen from "lucide-react-native/icons/book-open";
import cakeSlice from "lucide-react-native/icons/cake-slice";
import candy from "lucide-react-native/icons/candy";
import carrot from "lucide-react-native/icons/carrot";
import check from "lucide-react-native/icons/check";
import cheese from "lucide-react-native/icons/cheese";
import chefHat from "lucide-react-native/icons/chef-hat";
import chevronRight from "lucide-react-native/icons/chevron-right";
import circleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import clipboardPaste from "lucide-react-native/icons/clipboard-paste";
import coffee from "lucide-react-native/icons/coffee";
import cookingPot from "lucide-react-native/icons/cooking-pot";
import download from "lucide-react-native/icons/download";
import droplet from "lucide-react-native/icons/droplet";
import droplets from "lucide-react-native/icons/droplets";
import egg from "lucide-react-native/icons/egg";
import externalLink from "lucide-react-native/icons/external-link";
import eyeOff from "lucide-react-native/icons/eye-off";
import fish from "lucide-react-native/icons/fish";
import flame from "lucide-react-native/icons/flame";
import flaskConical from "lucide-react-native/icons/flask-conical";
import globe from "lucide-react-native/icons/globe";
import ham from "lucide-react-native/icons/ham";
import hamburger from "lucide-react-native/icons/hamburger";
import handPlatter from "lucide-react-native/icons/hand-platter";
import hexagon from "lucide-react-native/icons/hexagon";
import info from "lucide-react-native/icons/info";
import leaf from "lucide-react-native/icons/leaf";
import milk from "lucide-react-native/icons/milk";
import nut from "lucide-react-native/icons/nut";
import pencil from "lucide-react-native/icons/pencil";
import pizza from "lucide-react-native/icons/pizza";
import plus from "lucide-react-native/icons/plus";
import salad from "lucide-react-native/icons/salad";
import sandwich from "lucide-react-native/icons/sandwich";
import scale from "lucide-react-native/icons/scale";
import scanText from "lucide-react-native/icons/scan-text";
import search from "lucide-react-native/icons/search";
import settings from "lucide-react-native/icons/settings";
import share2 from "lucide-react-native/icons/share-2";
import shieldAlert from "lucide-react-native/icons/shield-alert";
import slidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import soup from "lucide-react-native/icons/soup";
import sprout from "lucide-react-native/icons/sprout";
import star from "lucide-react-native/icons/star";
import stickyNote from "lucide-react-native/icons/sticky-note";
import sunrise from "lucide-react-native/icons/sunrise";
import trash2 from "lucide-react-native/icons/trash-2";
import triangleAlert from "lucide-react-native/icons/triangle-alert";
import undo2 from "lucide-react-native/icons/undo-2";
import upload from "lucide-react-native/icons/upload";
import user from "lucide-react-native/icons/user";
import utensils from "lucide-react-native/icons/utensils";
import vegan from "lucide-react-native/icons/vegan";
import wheat from "lucide-react-native/icons/wheat";
import wine from "lucide-react-native/icons/wine";
import x from "lucide-react-native/icons/x";

export const ICONS = {
  apple,
  arrowLeft,
  arrowUpDown,
  bean,
  beef,
  bookOpen,
  cakeSlice,
  candy,
  carrot,
  check,
  cheese,
  chefHat,
  chevronRight,
  circleQuestionMark,
  clipboardPaste,
  coffee,
  cookingPot,
  download,
  droplet,
  droplets,
  egg,
  externalLink,
  eyeOff,
  fish,
  flame,
  flaskConical,
  globe,
  ham,
  hamburger,
  handPlatter,
  hexagon,
  info,
  leaf,
  milk,
  nut,
  pencil,
  pizza,
  plus,
  salad,
  sandwich,
  scale,
  scanText,
  search,
  settings,
  share2,
  shieldAlert,
  slidersHorizontal,
  soup,
  sprout,
  star,
  stickyNote,
  sunrise,
  trash2,
  triangleAlert,
  undo2,
  upload,
  user,
  utensils,
  vegan,
  wheat,
  wine,
  x,
};
