import { isShutoff, normalStatusOf, valveKindOf } from '@waterops/domain';
import type { Asset } from '@waterops/domain';
import { joinFacts, useTranslation } from '../../../i18n';

type Fact = string | null | false;

interface ValveFacts {
  /** "Gate, 150 mm, 19 turns, closes anticlockwise, normally closed, by the door". */
  whole(asset: Asset): string;
  /** Only the turns and the direction. Empty if neither is known. */
  turning(asset: Asset): string;
}

/** What a person standing at an asset needs to know, as one line. */
export function useValveFacts(): ValveFacts {
  const { t } = useTranslation();
  const line = (facts: Fact[]): string =>
    facts
      .filter(Boolean)
      .map(fact => joinFacts(fact))
      .join(t('assets.comma'));
  const turning = ({ turns, closes }: Asset): Fact[] => [
    turns !== null && t('common.turns', { count: turns }),
    closes && t(`common.closes.${closes}`),
  ];
  return {
    turning: asset => line(turning(asset)),
    whole: asset => {
      const kind = valveKindOf(asset);
      const normal = normalStatusOf(asset);
      const { kindLabel, diameterMm } = asset;
      // A word such as "ARV" would hide that the valve shuts nothing off.
      const ownWord = isShutoff(asset) && kindLabel;
      return line([
        ownWord || t(kind ? `common.valveKind.${kind}` : 'common.type.well'),
        diameterMm !== null && t('assets.millimetres', { value: diameterMm }),
        ...turning(asset),
        normal && t(`common.normally.${normal}`),
        asset.locationNote,
      ]);
    },
  };
}
