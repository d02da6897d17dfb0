title: { en: 'Diligo Console', zh: 'Diligo 运营后台' }
time_zone: { en: 'All times are Beijing time', zh: '时间均为北京时间' }
deleted_account: { en: 'Deleted account', zh: '账号已注销' }
command_line: { en: 'Command line', zh: '命令行' }
overview: { en: 'Overview', zh: '概览' }
overview.new_referrals:
  en: 'Referrals awaiting review'
  zh: '待受理的项目推荐'
overview.recent_feedback:
  en: 'Feedback in the last 7 days'
  zh: '近 7 天的反馈'
overview.scheduled_explainers:
  en: 'Scheduled picture explainers'
  zh: '待发布的图解'
overview.open_live_sessions:
  en: 'Upcoming and live courses'
  zh: '待开始及直播中的课程'
overview.overdue_sources: { en: 'Overdue sources', zh: '逾期未更新的数据源' }
overview.failed_refreshes:
  en: 'Unsuccessful refreshes in 7 days'
  zh: '近 7 天未成功的更新'

table_name.articles: { en: 'Articles', zh: '文章' }
table_name.article_images: { en: 'Pictures', zh: '图片' }
table_name.live_sessions: { en: 'Live courses', zh: '直播课程' }
table_name.referrals: { en: 'Referrals', zh: '项目推荐' }
table_name.feedback: { en: 'Feedback', zh: '意见反馈' }
table_name.sources: { en: 'Sources', zh: '数据源' }
table_name.import_runs: { en: 'Import runs', zh: '导入记录' }
table_name.refresh_runs: { en: 'Refresh runs', zh: '定时更新' }
table_name.rejected_rows: { en: 'Rejected rows', zh: '未导入的行' }
table_name.staff_changes: { en: 'Change log', zh: '操作日志' }
table_name.staff_accounts: { en: 'Staff accounts', zh: '员工账号' }
row_name.articles: { en: 'Article', zh: '文章' }
row_name.article_images: { en: 'Picture', zh: '图片' }
row_name.live_sessions: { en: 'Live course', zh: '直播课程' }
row_name.referrals: { en: 'Referral', zh: '项目推荐' }
row_name.feedback: { en: 'Feedback', zh: '意见反馈' }
row_name.sources: { en: 'Source', zh: '数据源' }
row_name.import_runs: { en: 'Import run', zh: '导入记录' }
row_name.refresh_runs: { en: 'Refresh run', zh: '定时更新' }
row_name.rejected_rows: { en: 'Rejected row', zh: '未导入的行' }
row_name.staff_changes: { en: 'Change', zh: '操作' }

field.account: { en: 'Account', zh: '提交账号' }
field.action: { en: 'Action', zh: '操作类型' }
field.alt_text: { en: 'Description', zh: '图片说明' }
field.amount_cny: { en: 'Amount (CNY)', zh: '融资金额（元）' }
field.article_id: { en: 'Article', zh: '所属文章' }
field.as_of: { en: 'As of', zh: '数据日期' }
field.assignee: { en: 'Assignee', zh: '跟进人' }
field.body_en: { en: 'Body (English)', zh: '正文（英文）' }
field.body_zh: { en: 'Body (Chinese)', zh: '正文（中文）' }
field.category: { en: 'Category', zh: '类别' }
field.cells: { en: 'Cells', zh: '原始内容' }
field.changes: { en: 'Changes', zh: '变更内容' }
field.company_code: { en: 'Credit code', zh: '统一社会信用代码' }
field.company_name: { en: 'Company', zh: '企业名称' }
field.contact_phone: { en: 'Contact phone', zh: '联系电话' }
field.counts: { en: 'Result', zh: '结果' }
field.created_at: { en: 'Time', zh: '时间' }
field.description: { en: 'Description', zh: '项目简介' }
field.dimension: { en: 'Dimension', zh: '维度' }
field.error: { en: 'Error', zh: '错误信息' }
field.file: { en: 'File', zh: '图片文件' }
field.file_name: { en: 'File', zh: '文件' }
field.finished_at: { en: 'Finished', zh: '结束时间' }
field.freshness: { en: 'State', zh: '状态' }
field.gift_note: { en: 'Gift', zh: '礼品记录' }
field.id: { en: 'Id', zh: '编号' }
field.industry: { en: 'Industry', zh: '行业' }
field.is_enabled: { en: 'Enabled', zh: '启用' }
field.mode: { en: 'Mode', zh: '导入方式' }
field.language: { en: 'Language', zh: '语言' }
field.line_number: { en: 'Line', zh: '行号' }
field.name: { en: 'Name', zh: '名称' }
field.overdue_at: { en: 'Overdue after', zh: '逾期时间' }
field.password: { en: 'Password', zh: '密码' }
field.position: { en: 'Order', zh: '顺序' }
field.preview: { en: 'Picture', zh: '预览' }
field.project_name: { en: 'Project', zh: '项目名称' }
field.publication: { en: 'State', zh: '状态' }
field.published_at: { en: 'Publication time', zh: '发布时间' }
field.reason: { en: 'Reason', zh: '原因' }
field.replay_url: { en: 'Replay address', zh: '回放地址' }
field.reward: { en: 'Reward (CNY)', zh: '奖励（元）' }
field.row_id: { en: 'Record id', zh: '记录编号' }
field.run_id: { en: 'Refresh run', zh: '更新编号' }
field.screenshot: { en: 'Screenshot', zh: '截图' }
field.sheet_name: { en: 'File or sheet', zh: '文件或工作表' }
field.slug: { en: 'Identifier', zh: '标识' }
field.source_id: { en: 'Source', zh: '数据源' }
field.speaker: { en: 'Speaker', zh: '主讲人' }
field.stage: { en: 'Stage', zh: '发展阶段' }
field.started_at: { en: 'Started', zh: '开始时间' }
field.starts_at: { en: 'Start time', zh: '开播时间' }
field.state: { en: 'State', zh: '状态' }
field.status: { en: 'Status', zh: '状态' }
field.stream_url: { en: 'Stream address', zh: '直播地址' }
field.succeeded_at: { en: 'Last successful run', zh: '最近成功更新' }
field.summary: { en: 'Summary', zh: '导入摘要' }
field.summary_en: { en: 'Summary (English)', zh: '摘要（英文）' }
field.summary_zh: { en: 'Summary (Chinese)', zh: '摘要（中文）' }
field.table_name: { en: 'Section', zh: '模块' }
field.text: { en: 'Text', zh: '反馈内容' }
field.timeline: { en: 'History', zh: '处理记录' }
field.title_en: { en: 'Title (English)', zh: '标题（英文）' }
field.title_zh: { en: 'Title (Chinese)', zh: '标题（中文）' }
field.track: { en: 'Track', zh: '栏目' }
field.username: { en: 'Staff member', zh: '操作人' }

hint.articles.published_at:
  en: 'Beijing time. Empty keeps a draft; a future time schedules the article.'
  zh: '北京时间。留空为草稿，填写未来时间即定时发布。'
hint.articles.body_zh:
  en: 'Markdown. Insert an uploaded picture as ![caption](name).'
  zh: '支持 Markdown。插入已上传的图片：![图注](图片名称)。'
hint.articles.position:
  en: 'Ascending in the newcomer and expert tracks.'
  zh: '新手入门和高手进阶栏目按此数字从小到大排列。'
hint.articles.slug:
  en: 'Unique. Generated if empty.'
  zh: '不可重复，留空则自动生成。'
hint.article_images.file:
  en: 'PNG, JPEG or WebP, up to 5 MB. Explainer pages fit best at 4:5. When editing, leave empty to keep the file.'
  zh: 'PNG、JPEG 或 WebP，不超过 5 MB。图解建议 4:5 竖图。编辑时留空则保留原图。'
hint.article_images.name:
  en: "The name that the article's body refers to, such as chart-1."
  zh: '正文引用图片时使用，如 chart-1。'
hint.article_images.position:
  en: "An explainer's pages ascend by this number. The first is its cover."
  zh: '图解按此数字从小到大翻页，第一张为封面。'
hint.article_images.alt_text:
  en: 'What the picture says, for screen readers.'
  zh: '图片的文字内容，供读屏软件朗读。'
hint.live_sessions.starts_at:
  en: 'Beijing time. Reminders follow a change.'
  zh: '北京时间。改期后，开播提醒随之调整。'
hint.referrals.status:
  en: 'The referrer is notified. Successful and Declined are final.'
  zh: '状态变更会通知推荐人。结束后不能重新开启。'
hint.referrals.reward:
  en: 'Only for a successful referral. The referrer sees it.'
  zh: '仅限已落地的项目，推荐人可见。'
hint.feedback.gift_note:
  en: 'What was sent, and when. The user does not see this.'
  zh: '记录所赠礼品和寄送时间，用户不可见。'

track.news: { en: 'News', zh: '资讯' }
track.newcomer: { en: 'Newcomer track', zh: '新手入门' }
track.expert: { en: 'Expert track', zh: '高手进阶' }
track.picture: { en: 'Picture explainer', zh: '图解' }
publication.draft: { en: 'Draft', zh: '草稿' }
publication.scheduled: { en: 'Scheduled', zh: '待发布' }
publication.published: { en: 'Published', zh: '已发布' }
language.zh: { en: 'Chinese', zh: '中文' }
language.en: { en: 'English', zh: '英文' }
state.scheduled: { en: 'Scheduled', zh: '未开始' }
state.live: { en: 'Live', zh: '直播中' }
state.ended: { en: 'Ended', zh: '已结束' }
stage.seed: { en: 'Seed', zh: '种子期' }
stage.growth: { en: 'Growth', zh: '成长期' }
stage.mature: { en: 'Mature', zh: '成熟期' }
stage.other: { en: 'Other', zh: '其他' }
status.submitted: { en: 'Submitted', zh: '已提交' }
status.reviewing: { en: 'Under review', zh: '审核中' }
status.matched: { en: 'Matched', zh: '已对接' }
status.closed_success: { en: 'Successful', zh: '已落地' }
status.closed_declined: { en: 'Declined', zh: '未通过' }
status.running: { en: 'Running', zh: '进行中' }
status.applied: { en: 'Applied', zh: '已导入' }
status.unchanged: { en: 'Unchanged', zh: '无变化' }
status.refused: { en: 'Refused', zh: '已拒绝' }
status.failed: { en: 'Failed', zh: '失败' }
category.suggestion: { en: 'Suggestion', zh: '改进建议' }
category.bug: { en: 'Bug', zh: '功能异常' }
category.complaint: { en: 'Complaint', zh: '投诉' }
category.idea: { en: 'Idea', zh: '新想法' }
mode.snapshot: { en: 'Snapshot', zh: '全量快照' }
mode.incremental: { en: 'Incremental', zh: '增量导入' }
freshness.current: { en: 'On schedule', zh: '正常' }
freshness.overdue: { en: 'Overdue', zh: '已逾期' }
freshness.manual: { en: 'Imported by hand', zh: '手动导入' }
count.rows: { en: '{count:,} read', zh: '共 {count:,} 行' }
count.added: { en: '{count:,} added', zh: '新增 {count:,}' }
count.changed: { en: '{count:,} changed', zh: '变更 {count:,}' }
count.unchanged: { en: '{count:,} unchanged', zh: '未变 {count:,}' }
count.duplicate: { en: '{count:,} duplicate', zh: '重复 {count:,}' }
count.outdated: { en: '{count:,} outdated', zh: '过时 {count:,}' }
count.pending: { en: '{count:,} pending', zh: '待匹配 {count:,}' }
count.rejected: { en: '{count:,} rejected', zh: '未导入 {count:,}' }
count.skipped: { en: '{count:,} skipped', zh: '跳过 {count:,}' }
count.removed: { en: '{count:,} removed', zh: '移除 {count:,}' }
count.attached: { en: '{count:,} attached', zh: '补关联 {count:,}' }

action.create: { en: 'Created', zh: '新建' }
action.update: { en: 'Changed', zh: '修改' }
action.delete: { en: 'Deleted', zh: '删除' }
action.export: { en: 'Exported', zh: '导出' }
action.add_picture: { en: 'Add a picture', zh: '添加图片' }
action.publish: { en: 'Publish now', zh: '立即发布' }
action.publish_confirmation:
  en: 'Show this article to all users now?'
  zh: '确定立即向所有用户发布这篇文章？'
action.published: { en: 'The article is published.', zh: '文章已发布。' }
action.view_saved: { en: 'View the saved version', zh: '查看最新内容' }

error.unavailable:
  en: 'The console is unavailable right now. Reload this page in a moment.'
  zh: '后台暂时不可用，请稍后刷新本页。'
error.already_used:
  en: 'This name is already in use.'
  zh: '该名称已被使用。'
error.body_required:
  en: 'Write the body before publishing.'
  zh: '发布前请填写正文。'
error.https_required:
  en: 'Enter an address that starts with https:// and has no password in it.'
  zh: '请输入以 https:// 开头且不含账号密码的地址。'
error.image_too_large:
  en: 'The picture exceeds 5 MB or 16 megapixels.'
  zh: '图片不能超过 5 MB 或 1600 万像素。'
error.invalid: { en: 'This value is not valid.', zh: '填写的内容无效。' }
error.greater_than_equal:
  en: 'Enter {ge} or more.'
  zh: '不能小于 {ge}。'
error.less_than_equal: { en: 'Enter {le} or less.', zh: '不能大于 {le}。' }
error.invalid_assignee: { en: 'Choose a staff member.', zh: '请选择跟进人。' }
error.invalid_credentials:
  en: 'The username or password is wrong.'
  zh: '用户名或密码错误。'
error.invalid_image:
  en: 'Choose a complete PNG, JPEG or WebP picture.'
  zh: '请上传完整的 PNG、JPEG 或 WebP 图片。'
error.invalid_image_name:
  en: 'Use only letters, digits, dots and hyphens.'
  zh: '只能使用文字、数字、点和连字符。'
error.invalid_reward:
  en: 'Enter an amount above 0 and up to 10,000,000,000, with at most 2 decimals.'
  zh: '金额须大于 0 且不超过 100 亿元，最多两位小数。'
error.invalid_transition:
  en: 'The referral cannot move to this status from its current one.'
  zh: '当前状态不能直接变更为该状态。'
error.missing: { en: 'This field is required.', zh: '此项必填。' }
error.last_picture:
  en: 'A published or scheduled explainer needs a picture in each of its languages. Add another picture first, or clear its publication time.'
  zh: '已发布或定时发布的图解，每种语言至少需要一张图片。请先添加其他图片，或清空发布时间。'
error.picture_required:
  en: 'Save the explainer as a draft and add pictures in each of its languages before publishing.'
  zh: '请先存为草稿，为每种语言添加图片后再发布。'
error.revision_conflict:
  en: 'Not saved, because this record changed after you opened it. Saving again overwrites the fields below.'
  zh: '未保存：该记录在您打开后已被修改。再次保存将以下方内容为准。'
error.reward_not_allowed:
  en: 'Only a successful referral has a reward.'
  zh: '只有已落地的项目才能填写奖励。'
error.stream_required:
  en: 'A live course needs a stream address.'
  zh: '设为直播中前请填写直播地址。'
error.string_too_long:
  en: 'Enter at most {max_length:,} characters.'
  zh: '不能超过 {max_length:,} 个字。'
error.title_required:
  en: 'Enter a title in at least one language.'
  zh: '请至少填写一种语言的标题。'
error.too_many_attempts:
  en: 'Too many attempts. Try again in 15 minutes.'
  zh: '尝试次数过多，请 15 分钟后再试。'
