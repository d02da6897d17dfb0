import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import {
  AppText,
  Divider,
  ListGroup,
  ListRow,
  Notice,
} from '../../../../components';
import { useStyles } from '../../../../theme';
import { TRACK_ICONS } from '../../tracks';
import { ArticleFacts } from '../articles/ArticleFacts';
import { createStyles } from './ArticleText.styles';
import { MarkdownBody } from './MarkdownBody';

export function ArticleText({ article }) {
  const { t, i18n } = useTranslation('learning');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { nextArticle } = article;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {article.language !== i18n.language && (
        <Notice
          tone="info"
          icon={Languages}
          message={t(`article.otherLanguage.${article.language}`)}
        />
      )}
      <AppText role="heading" variant="headline">
        {article.title}
      </AppText>
      {article.summary && (
        <AppText
          variant="bodyLarge"
          color="textSecondary"
          style={styles.summary}
        >
          {article.summary}
        </AppText>
      )}
      <ArticleFacts article={article} />
      <Divider />
      <MarkdownBody article={article} />
      {nextArticle && (
        <ListGroup style={styles.next}>
          <ListRow
            icon={TRACK_ICONS[article.track]}
            tone="brand"
            title={t('article.next')}
            subtitle={nextArticle.title}
            onPress={() =>
              navigation.replace('Article', { articleId: nextArticle.id })
            }
          />
        </ListGroup>
      )}
    </ScrollView>
  );
}
