import { links } from '@yvo/contract';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipAmount } from '@/components/ui/ChipAmount';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/tokens';
import { MyRewards } from '@/features/redemption/MyRewards';
import { TabScreen } from '@/features/shell/TabScreen';
import { plural } from '@/lib/format';
import { useCollection, useMe } from '@/stores/mirror';
import { ChosenReward } from './ChosenReward';
import { useUnsettledPurchase } from './purchase';
import { RewardGrid } from './RewardGrid';
import { UnsettledNotice } from './UnsettledNotice';

type Params = { reward?: string };

export function ShopScreen() {
  const me = useMe();
  const linkedId = useLocalSearchParams<Params>().reward;
  const navigation = useNavigation<{ setParams(params: Params): void }>();
  const [tappedId, setTappedId] = useState<string>();
  const [tab, setTab] = useState<'rewards' | 'mine'>('rewards');
  const unsettled = useUnsettledPurchase();
  const unused = useCollection('redemptions').filter(
    ({ status }) => status === 'issued',
  ).length;
  if (!me) return null;

  const chosenId = linkedId ?? tappedId;

  function close() {
    setTappedId(undefined);
    if (linkedId) navigation.setParams({ reward: undefined });
  }

  function showCode(redemptionId: string) {
    close();
    router.push(links.redemption(redemptionId));
  }

  return (
    <TabScreen
      title="Shop"
      actions={
        <Touchable
          label={`My chips: ${plural(me.balance, 'chip')}`}
          onPress={() => router.push(links.chips)}
          style={styles.balance}
        >
          <ChipAmount amount={me.balance} capsule="tinted" />
        </Touchable>
      }
    >
      <SegmentedTabs
        tabs={[
          { value: 'rewards', label: 'Rewards' },
          {
            value: 'mine',
            label: unused > 0 ? `My rewards (${unused})` : 'My rewards',
          },
        ]}
        value={tab}
        onChange={setTab}
      />
      {unsettled && !chosenId && (
        <View style={styles.notice}>
          <UnsettledNotice purchase={unsettled} />
        </View>
      )}
      {tab === 'rewards' ? (
        <RewardGrid me={me} onChoose={setTappedId} />
      ) : (
        <MyRewards onBrowse={() => setTab('rewards')} />
      )}
      {chosenId ? (
        <ChosenReward
          key={chosenId}
          id={chosenId}
          me={me}
          onBought={showCode}
          onClose={close}
        />
      ) : null}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  balance: { justifyContent: 'center' },
  notice: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
