@import './tokens.css';
@import './base.css';
@import './message.css';
@import './player.css';
@import './memory.css';
