// Usage: node scripts/ensure.js [model] [preview] [browser] [postgres]
import { ensure } from './lib/needs.js';

ensure(...process.argv.slice(2));
