"""Fictional statements in common layouts, with cells separated by bars."""

from diligo.statements.recognition.interpreter import interpret_tables
from diligo.statements.recognition.merging import merge_sources, select_sources
from diligo.statements.recognition.tables import Cell, CellTable

BALANCE_ROWS = """
货币资金|1,200.50|1,000.00
应收账款|3,000.00|2,500.00
存货|800.00|700.00
流动资产合计|5,000.50|4,200.00
固定资产|4,000.00|4,100.00
非流动资产合计|4,000.00|4,100.00
资产总计|9,000.50|8,300.00
短期借款|2,000.00|1,500.00
应付账款|1,000.00|1,300.00
流动负债合计|3,000.00|2,800.00
负债合计|3,000.00|2,800.00
所有者权益（或股东权益）合计|6,000.50|5,500.00
负债和所有者权益（或股东权益）总计|9,000.50|8,300.00
"""
BALANCE_SHEET = "资产负债表\n2024年12月31日||单位：元\n项目|期末余额|年初余额" + BALANCE_ROWS

INCOME_ROWS = """
一、营业收入|9,000.00|8,000.00
减：营业成本|6,000.00|5,500.00
管理费用|1,000.00|900.00
财务费用|200.00|100.00
其中：利息费用|210.00|105.00
二、营业利润（亏损以“－”号填列）|1,800.00|1,500.00
三、利润总额（亏损总额以“－”号填列）|1,800.00|1,500.00
减：所得税费用|450.00|375.00
四、净利润（净亏损以“－”号填列）|1,350.00|1,125.00
"""
INCOME_STATEMENT = "利润表\n2024年度||单位：元\n项目|本期金额|上期金额" + INCOME_ROWS

TAX_BUREAU_BALANCE_SHEET = """
资产负债表（适用执行小企业会计准则的企业）
|||||||会小企01表
纳税人识别号：|91330100MA0000000X|||税款所属期起止：|2024-01-01|至|2024-06-30
纳税人名称：万元贸易有限公司|||报送日期：|2024-07-12|||单位：元
资产|行次|期末余额|年初余额|负债和所有者权益|行次|期末余额|年初余额
流动资产：||||流动负债：
货币资金|1|1200.5|1000|短期借款|31|2000|1500
短期投资|2|0|0|应付票据|32|0|0
应收账款|4||2500|应付账款|33|1000|1300
存货|9|3800|700|流动负债合计|41|3000|2800
其中：原材料|10|300|200|负债合计|47|3000|2800
库存商品|12|3500|500|所有者权益（或股东权益）：
流动资产合计|15|5000.5|4200|实收资本（或股本）|48|5000|5000
固定资产账面价值|20|4000|4100|未分配利润|51|1000.5|500
非流动资产合计|29|4000|4100|所有者权益（或股东权益）合计|52|6000.5|5500
资产总计|30|9000.5|8300|负债和所有者权益（或股东权益）总计|53|9000.5|8300
"""
KINGDEE_INCOME_STATEMENT = """
利 润 表
编制单位：示例机械有限公司||2024年第6期|单位：元
项 目|行次|本月金额|本年累计金额
一、营业收入|1|1,500.00|9,000.00
减：营业成本|2|1,000.00|6,000.00
财务费用|18|30.00|200.00
其中：利息费用（收入以“-”号填列）|19|35.00|210.00
三、利润总额（亏损总额以“-”号填列）|30|470.00|2,800.00
减：所得税费用|31||700.00
四、净利润（净亏损以“-”号填列）|32|470.00|2,100.00
"""
YONYOU_BALANCE_SHEET = """
资产负债表
|||||||会企01表
编制单位:示例商贸|2024 年|6 月|30 日||||单位:万元
资    产|行次|年初数|期末数|负债及所有者权益|行次|年初数|期末数
货币资金|1|10.00|12.00|短期借款|68|15.00|20.00
应收帐款|6|26.00|31.00|应付帐款|70|13.00|10.00
减:坏帐准备|7|1.00|1.00|流动负债合计|100|28.00|30.00
应收帐款净额|8|25.00|30.00|负债合计|114|28.00|30.00
流动资产合计|31|35.00|42.00|所有者权益合计|122|7.00|12.00
资产总计|67|35.00|42.00|负债及所有者权益总计|135|35.00|42.00
"""


def split_rows(text):
    return [line.split("|") for line in text.strip("\n").splitlines()]


def create_tables(pages, reader="spreadsheet"):
    return [
        CellTable([[Cell(cell) for cell in row] for row in split_rows(page)], reader, "", number)
        for number, page in enumerate(pages, start=1)
    ]


def recognize_pages(*pages, reader="spreadsheet"):
    return merge_sources(select_sources(0, interpret_tables(create_tables(pages, reader))), [])


def get_item(recognition, code):
    return next((item for item in recognition.line_items if item.code == code), None)


def get_values(recognition, code):
    item = get_item(recognition, code)
    return item.value, item.prior_value


def list_reasons(recognition):
    return {item.code: item.reasons for item in recognition.line_items if item.reasons}
