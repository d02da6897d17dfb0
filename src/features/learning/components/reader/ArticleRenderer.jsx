import { Linking, Text } from 'react-native';
import { Renderer } from 'react-native-marked';

import { showToast } from '../../../../components';
import i18n from '../../../../i18n';
import { isHttpsUrl } from '../../urls';
import { MarkdownFigure } from './MarkdownFigure';
import { MarkdownTable } from './MarkdownTable';

async function openLink(url) {
  try {
    await Linking.openURL(url);
  } catch {
    showToast({
      type: 'error',
      message: i18n.t('learning:article.linkFailed'),
    });
  }
}

/** Opens only https links, and shows only the images stored with the article. */
export class ArticleRenderer extends Renderer {
  constructor({ images, bodyStyle, isChinese }) {
    super();
    Object.assign(this, { images, bodyStyle, isChinese });
  }

  text(content, style) {
    if (Array.isArray(content)) return super.text(content, this.bodyStyle);
    // A single newline in the source is not a line break.
    const separator = this.isChinese ? '' : ' ';
    return super.text(content.replaceAll('\n', separator), style);
  }

  heading(content, style) {
    return (
      <Text key={this.getKey()} role="heading" style={style}>
        {content}
      </Text>
    );
  }

  link(content, url, style) {
    if (!isHttpsUrl(url)) return super.escape(content);
    return (
      <Text
        key={this.getKey()}
        role="link"
        onPress={() => openLink(url)}
        style={style}
      >
        {content}
      </Text>
    );
  }

  image(name, caption) {
    const index = this.images.findIndex(image => image.name === name);
    if (index < 0) return this.text([caption]);
    return (
      <MarkdownFigure
        key={this.getKey()}
        images={this.images}
        index={index}
        caption={caption}
      />
    );
  }

  linkImage(url, name, caption) {
    return this.image(name, caption);
  }

  table(header, rows) {
    return (
      <MarkdownTable
        key={this.getKey()}
        rows={[header, ...rows]}
        isChinese={this.isChinese}
      />
    );
  }
}
