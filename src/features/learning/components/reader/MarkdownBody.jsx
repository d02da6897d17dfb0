import { useMemo } from 'react';
import { View } from 'react-native';
import { useMarkdown } from 'react-native-marked';

import { useTheme } from '../../../../theme';
import { ArticleRenderer } from './ArticleRenderer';
import { createMarkdownStyles } from './MarkdownBody.styles';

export function MarkdownBody({ article: { body, images, language } }) {
  const theme = useTheme();
  const options = useMemo(() => {
    const isChinese = language === 'zh';
    const styles = createMarkdownStyles(theme, isChinese);
    return {
      styles,
      renderer: new ArticleRenderer({
        images,
        isChinese,
        bodyStyle: styles.body,
      }),
    };
  }, [theme, images, language]);

  return <View>{useMarkdown(body, options)}</View>;
}
