import { router } from 'expo-router';
import BookCheck from 'lucide-react-native/icons/book-check';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { OperatorDetails } from '@/components/legal/operatorDetails';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/listRow';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screenScrollView';
import { Text } from '@/components/ui/text';
import { useServices } from '@/providers/servicesProvider';

export function AboutScreen() {
  const { appVersion } = useServices();

  return (
    <Screen header={<Header title="About" />}>
      <ScreenScrollView>
        <View className="items-center gap-1 px-5 pb-6 pt-4">
          <Logo size={64} />
          <Text variant="title">Talewick</Text>
          <Text variant="caption" color="textTertiary">
            {`Version ${appVersion}`}
          </Text>
        </View>
        <ListRow title="Terms" icon={FileText} onPress={() => router.navigate('/legal/terms')} />
        <ListRow
          title="Privacy policy"
          icon={Lock}
          onPress={() => router.navigate('/legal/privacy')}
        />
        <ListRow
          title="Content rules"
          icon={BookCheck}
          onPress={() => router.navigate('/legal/content-rules')}
        />
        <View className="px-5 pt-4">
          <OperatorDetails />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
