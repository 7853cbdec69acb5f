import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useSvgId } from '../../../shared/hooks/useSvgId';
import { useTheme } from '../../../shared/theme/theme';
import { WELCOME_COLORS, type WelcomeColors } from '../../../shared/theme/welcomeColors';
import { RaisedBed } from './RaisedBed';

const SKY_OFFSETS = [0, 0.38, 0.72, 1];
const SUN = { cx: 308, cy: 174 };
/** Ellipses about one point on the horizon; the midsummer one passes through `SUN`. */
const SUN_PATHS = {
  midsummer: 'M15 300A180 162 0 0 1 375 300',
  equinox: 'M55 300A140 116 0 0 1 335 300',
  midwinter: 'M98 300A97 72 0 0 1 292 300',
};
const CLOUD = 'M0 0h58a10 10 0 0 0-4-19a17 17 0 0 0-31-6a13 13 0 0 0-19 9a8 8 0 0 0-4 16z';
const PICKET_XS = [304, 320, 336, 352, 368, 384];

/** Fills its parent and crops the sky first, so the bed stays in view on a short screen. */
export const WelcomeScene = memo(function WelcomeScene() {
  const { t } = useTranslation('onboarding');
  const colors = WELCOME_COLORS[useTheme().scheme];
  return (
    <View accessible role="img" aria-label={t('illustration')} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 420" preserveAspectRatio="xMidYMax slice">
        <Sky colors={colors} />
        <Path d="M0 282Q70 250 160 280T390 268V420H0z" fill={colors.farHill} />
        <Path d="M0 304Q110 282 220 300T390 290V420H0z" fill={colors.nearHill} />
        <Path d="M0 334Q190 312 390 332V420H0z" fill={colors.lawn} />
        <Tree colors={colors} />
        <Fence colors={colors} />
        <RaisedBed colors={colors} />
      </Svg>
    </View>
  );
});

function Sky({ colors }: { colors: WelcomeColors }) {
  const skyId = useSvgId();
  const glowId = useSvgId();
  return (
    <>
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
          {SKY_OFFSETS.map((offset, index) => (
            <Stop key={offset} offset={offset} stopColor={colors.sky[index]} />
          ))}
        </LinearGradient>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={colors.sun} stopOpacity={0.6} />
          <Stop offset={1} stopColor={colors.sun} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={390} height={300} fill={`url(#${skyId})`} />
      <G fill={colors.cloud} opacity={0.3}>
        <Path d={CLOUD} transform="translate(40 158)" />
        <Path d={CLOUD} transform="translate(236 96) scale(0.7)" />
      </G>
      <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeDasharray="0.1 8">
        <Path d={SUN_PATHS.midsummer} stroke={colors.sun} strokeWidth={3.5} />
        <Path d={SUN_PATHS.equinox} stroke={colors.sun} opacity={0.6} />
        <Path d={SUN_PATHS.midwinter} stroke={colors.winterSunPath} opacity={0.8} />
      </G>
      <Circle {...SUN} r={84} fill={`url(#${glowId})`} />
      <Circle {...SUN} r={25} fill={colors.sun} />
      <Circle {...SUN} r={17} fill={colors.sunCore} opacity={0.75} />
    </>
  );
}

function Tree({ colors }: { colors: WelcomeColors }) {
  return (
    <>
      <Ellipse cx={24} cy={344} rx={46} ry={8} fill={colors.shadow} opacity={0.22} />
      <Path d="M35 342l3-64h10l3 64z" fill={colors.trunk} />
      <G fill={colors.leafDark}>
        <Circle cx={16} cy={264} r={28} />
        <Circle cx={40} cy={238} r={34} />
        <Circle cx={62} cy={266} r={26} />
      </G>
      <G fill={colors.leaf}>
        <Circle cx={52} cy={230} r={19} />
        <Circle cx={71} cy={259} r={13} />
      </G>
      <G fill={colors.tomato}>
        <Circle cx={24} cy={240} r={4} />
        <Circle cx={44} cy={266} r={4} />
        <Circle cx={13} cy={272} r={4} />
      </G>
    </>
  );
}

function Fence({ colors }: { colors: WelcomeColors }) {
  return (
    <>
      <Path d="M302 336h88v18H276z" fill={colors.shadow} opacity={0.2} />
      <G fill={colors.fence}>
        <Path d="M300 300h90v5h-90zM300 321h90v5h-90z" opacity={0.7} />
        {PICKET_XS.map((x) => (
          <Path key={x} d={`M${x} 336v-44l5-7l5 7v44z`} />
        ))}
      </G>
    </>
  );
}
