import { View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";
import { splitAtGaps } from "../../Model/History/Segments";
import { getEffectiveRank } from "../../Model/Rank";
import type { Snapshot } from "../../Model/Snapshot";

/** Keeps a move of one rank from filling the whole height. */
const MIN_RANK_SPAN = 6;

type SparklineProps = {
  /** Oldest first. */
  snapshots: readonly Snapshot[];
  color: string;
  width: number;
  height: number;
  strokeWidth?: number;
};

/** A decorative rank line with the best rank at the top, gaps where there is no data and a dot on the last snapshot. */
export const Sparkline = ({ snapshots, color, width, height, strokeWidth = 2 }: SparklineProps) => {
  const first = snapshots[0];
  const last = snapshots.at(-1);
  if (!first || !last) return null;

  const dotRadius = 1.6 * strokeWidth;
  const ranks = snapshots.map(getEffectiveRank);
  const [bestRank, worstRank] = [Math.min(...ranks), Math.max(...ranks)];
  const rankSpan = Math.max(worstRank - bestRank, MIN_RANK_SPAN);
  const topRank = (bestRank + worstRank - rankSpan) / 2;
  const durationMs = Math.max(last.takenAt - first.takenAt, 1);
  const getX = ({ takenAt }: Snapshot) =>
    width - dotRadius - ((last.takenAt - takenAt) / durationMs) * (width - 2 * dotRadius);
  const getY = (snapshot: Snapshot) =>
    dotRadius + ((getEffectiveRank(snapshot) - topRank) / rankSpan) * (height - 2 * dotRadius);

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {splitAtGaps(snapshots).map((segment, index) =>
          segment.length === 1 && segment[0] ? (
            <Circle key={index} cx={getX(segment[0])} cy={getY(segment[0])} r={0.75 * strokeWidth} fill={color} />
          ) : (
            <Polyline
              key={index}
              points={segment.map((snapshot) => `${getX(snapshot)},${getY(snapshot)}`).join(" ")}
              fill="none"
              stroke={color}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ),
        )}
        <Circle cx={getX(last)} cy={getY(last)} r={dotRadius} fill={color} />
      </Svg>
    </View>
  );
};
