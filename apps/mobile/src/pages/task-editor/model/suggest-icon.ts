import { TASK_ICONS, type TaskIcon } from '@tidyjar/api/inputs/task'
import { t } from '@/shared/i18n'
import { normalizeForSearch } from '@/shared/lib/normalize-for-search'

/** The last telling word decides, since a title names its object last: "Water the flowers". */
export function suggestIcon(title: string): TaskIcon {
  const iconByWord = new Map(
    TASK_ICONS.flatMap((icon) =>
      normalizeForSearch(t(`taskIcons.words.${icon}`))
        .split(' ')
        .map((word) => [word, icon] as const),
    ),
  )
  const icons = normalizeForSearch(title)
    .split(/\P{L}+/u)
    .flatMap((word) => iconByWord.get(word) ?? iconByWord.get(word.replace(/s$/, '')) ?? [])
  return icons.at(-1) ?? 'sparkles'
}
