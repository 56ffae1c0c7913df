export { forceBoard } from './forceBoard';
export { progressor } from './progressor';
export { whC06 } from './whC06';
