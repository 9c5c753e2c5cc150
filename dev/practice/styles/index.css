@import "./base.css";
@import "./controls.css";
@import "./media.css";
@import "./content.css";
@import "./overlays.css";
