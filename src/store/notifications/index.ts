export {followPush, onPushOpened, pushArrivals} from './push.effects';
