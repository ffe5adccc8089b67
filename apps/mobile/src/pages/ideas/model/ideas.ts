import type { ProofType, TaskIcon } from '@tidyjar/api/inputs/task'
import type { TextKey } from '@tidyjar/i18n'

export const AGE_BANDS = ['preschool', 'earlySchool', 'preteen', 'teen'] as const

export type AgeBand = (typeof AGE_BANDS)[number]

type TitleId<Key> = Key extends `ideas.titles.${infer Id}` ? Id : never

export interface Idea {
  id: TitleId<TextKey>
  icon: TaskIcon
  /** A multiple of the currency's base reward, which is 1.00 in US dollars. */
  reward: number
  schedule: 'daily' | 'schoolDays' | 'weekly' | 'everyOtherWeek'
  /** Never a photo or video for washing or dressing. */
  proof: ProofType
}

export const IDEAS_BY_AGE_BAND: Record<AgeBand, Idea[]> = {
  preschool: [
    { id: 'putAwayToys', icon: 'cube', reward: 0.3, schedule: 'daily', proof: 'photo' },
    { id: 'brushTeeth', icon: 'happy', reward: 0.2, schedule: 'daily', proof: 'none' },
    { id: 'getDressed', icon: 'shirt', reward: 0.2, schedule: 'daily', proof: 'none' },
    { id: 'fillHamper', icon: 'basket', reward: 0.2, schedule: 'daily', proof: 'none' },
    { id: 'feedPet', icon: 'paw', reward: 0.3, schedule: 'daily', proof: 'photo' },
    { id: 'clearPlate', icon: 'restaurant', reward: 0.2, schedule: 'daily', proof: 'none' },
    { id: 'lineUpShoes', icon: 'home', reward: 0.2, schedule: 'daily', proof: 'photo' },
    { id: 'waterPlants', icon: 'flower', reward: 0.5, schedule: 'weekly', proof: 'photo' },
    { id: 'matchSocks', icon: 'shirt', reward: 0.5, schedule: 'weekly', proof: 'photo' },
    { id: 'shelveBooks', icon: 'book', reward: 0.3, schedule: 'weekly', proof: 'photo' },
  ],
  earlySchool: [
    { id: 'makeBed', icon: 'bed', reward: 0.5, schedule: 'daily', proof: 'photo' },
    { id: 'setTable', icon: 'restaurant', reward: 0.5, schedule: 'daily', proof: 'photo' },
    { id: 'read', icon: 'book', reward: 0.5, schedule: 'daily', proof: 'none' },
    { id: 'packSchoolBag', icon: 'school', reward: 0.3, schedule: 'schoolDays', proof: 'photo' },
    { id: 'wipeTable', icon: 'sparkles', reward: 0.3, schedule: 'daily', proof: 'photo' },
    { id: 'fetchMail', icon: 'mail', reward: 0.2, schedule: 'schoolDays', proof: 'none' },
    { id: 'tidyRoom', icon: 'home', reward: 1, schedule: 'weekly', proof: 'photo' },
    { id: 'foldTowels', icon: 'shirt', reward: 1, schedule: 'weekly', proof: 'photo' },
    { id: 'sortRecycling', icon: 'trash', reward: 1, schedule: 'weekly', proof: 'photo' },
    { id: 'dustShelves', icon: 'sparkles', reward: 1, schedule: 'weekly', proof: 'photo' },
  ],
  preteen: [
    { id: 'emptyDishwasher', icon: 'restaurant', reward: 0.5, schedule: 'daily', proof: 'photo' },
    { id: 'walkDog', icon: 'paw', reward: 1, schedule: 'daily', proof: 'photo' },
    { id: 'homework', icon: 'school', reward: 0.5, schedule: 'schoolDays', proof: 'none' },
    {
      id: 'practiceInstrument',
      icon: 'musical-notes',
      reward: 0.5,
      schedule: 'schoolDays',
      proof: 'video',
    },
    { id: 'packLunch', icon: 'basket', reward: 0.5, schedule: 'schoolDays', proof: 'photo' },
    { id: 'takeOutTrash', icon: 'trash', reward: 1, schedule: 'weekly', proof: 'photo' },
    { id: 'vacuum', icon: 'brush', reward: 2, schedule: 'weekly', proof: 'photo' },
    { id: 'changeSheets', icon: 'bed', reward: 1.5, schedule: 'weekly', proof: 'photo' },
    { id: 'cleanPetHome', icon: 'fish', reward: 2, schedule: 'weekly', proof: 'photo' },
    { id: 'pullWeeds', icon: 'leaf', reward: 2, schedule: 'weekly', proof: 'photo' },
  ],
  teen: [
    { id: 'washDishes', icon: 'water', reward: 1, schedule: 'daily', proof: 'photo' },
    { id: 'sweepKitchen', icon: 'brush', reward: 0.5, schedule: 'daily', proof: 'photo' },
    { id: 'doLaundry', icon: 'shirt', reward: 3, schedule: 'weekly', proof: 'photo' },
    { id: 'cookDinner', icon: 'restaurant', reward: 4, schedule: 'weekly', proof: 'photo' },
    { id: 'cleanBathroom', icon: 'water', reward: 4, schedule: 'weekly', proof: 'photo' },
    { id: 'mopFloors', icon: 'brush', reward: 3, schedule: 'weekly', proof: 'photo' },
    { id: 'mowLawn', icon: 'leaf', reward: 5, schedule: 'weekly', proof: 'photo' },
    { id: 'putAwayGroceries', icon: 'basket', reward: 1.5, schedule: 'weekly', proof: 'photo' },
    { id: 'washCar', icon: 'car', reward: 5, schedule: 'everyOtherWeek', proof: 'photo' },
    { id: 'cleanFridge', icon: 'snow', reward: 3, schedule: 'everyOtherWeek', proof: 'photo' },
  ],
}
