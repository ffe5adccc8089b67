export { fetchRewardsSince, type Reward } from './model/rewards'
